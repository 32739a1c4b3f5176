import { Screen } from '@/components/shell/Screen';
import { aboutStrings } from '@/lib/about/strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { LeadPassage, Passages } from './Passages';

function AboutPage({ page }: { page: 'privacy' | 'credits' }) {
  const { title, passages } = useStrings(aboutStrings)[page];
  const [first, ...rest] = Object.entries(passages);
  return (
    <Screen title={title}>
      {first && <LeadPassage {...first[1]} />}
      <Passages passages={Object.fromEntries(rest)} />
    </Screen>
  );
}

export const PrivacyScreen = () => <AboutPage page="privacy" />;
export const CreditsScreen = () => <AboutPage page="credits" />;
