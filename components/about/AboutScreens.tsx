import { Screen } from '@/components/shell/Screen';
import { aboutStrings } from '@/lib/about/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { Passages } from './Passages';

function AboutPage({ page }: { page: 'privacy' | 'credits' }) {
  const { title, passages } = useStrings(aboutStrings)[page];
  return (
    <Screen title={title}>
      <Passages passages={passages} />
    </Screen>
  );
}

export const PrivacyScreen = () => <AboutPage page="privacy" />;
export const CreditsScreen = () => <AboutPage page="credits" />;
