import { ExpoRoot } from 'expo-router';

export function Routes() {
  return <ExpoRoot context={require.context('./app')} />;
}
