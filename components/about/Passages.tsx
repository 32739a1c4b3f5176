import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Prose under headings, a card to each. */
export function Passages({ passages }: { passages: Record<string, { heading: string; text: string }> }) {
  return Object.values(passages).map(({ heading, text }) => (
    <Card key={heading} className="gap-1">
      <Text variant="heading" level={2}>
        {heading}
      </Text>
      <Text tone="soft">{text}</Text>
    </Card>
  ));
}
