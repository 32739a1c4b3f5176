import { WideArt } from '@/components/art/Art';
import { HeroCard } from '@/components/art/HeroCard';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { himal } from '@/lib/art/himal';

interface Passage {
  heading: string;
  text: string;
}

const mountains = (width: number) => himal(width, 72);

/** What a page of text most wants to say, on the sky. */
export function LeadPassage({ heading, text }: Passage) {
  return (
    <HeroCard>
      <View className="gap-1 px-5 pb-2 pt-9">
        <Text variant="title" tone="white" level={2}>
          {heading}
        </Text>
        <Text tone="hero-soft">{text}</Text>
      </View>
      <WideArt draw={mountains} />
    </HeroCard>
  );
}

const ICONS: Record<string, IconName> = {
  server: 'cloud-outline',
  palm: 'hand-left-outline',
  location: 'location-outline',
  erase: 'trash-outline',
  muhurats: 'sparkles-outline',
  other: 'globe-outline',
  libraries: 'code-slash-outline',
  method: 'sunny-outline',
  difference: 'git-compare-outline',
  checks: 'checkmark-done-outline',
};

/** Prose under headings, a card to each. */
export function Passages({ passages }: { passages: Record<string, Passage> }) {
  return Object.entries(passages).map(([key, { heading, text }]) => (
    <Card key={key} className="gap-2 pt-3">
      <View className="flex-row items-center gap-3">
        <IconBox round icon={ICONS[key] ?? 'document-text-outline'} />
        <Text variant="heading" level={2} className="flex-1 pt-0.5">
          {heading}
        </Text>
      </View>
      <Text tone="soft">{text}</Text>
    </Card>
  ));
}
