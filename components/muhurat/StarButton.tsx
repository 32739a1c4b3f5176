import { Button, IconButton } from '@/components/ui/Button';
import type { HeldMuhurat } from '@/core/muhurat/held';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { setShortlisted, useIsShortlisted } from '@/lib/muhurat/shortlist';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { subjectOf } from '@/lib/muhurat/wording';
import { useRuntime } from '@/lib/runtime/runtime';

interface StarButtonProps {
  muhurat: HeldMuhurat;
  /** Makes it a whole button with its word, in place of the bare star. */
  variant?: 'gold' | 'secondary';
  onShortlisted?: () => void;
}

export function StarButton({ muhurat, variant, onShortlisted }: StarButtonProps) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const starred = useIsShortlisted(muhurat.id);

  async function toggle() {
    const saved = await setShortlisted(runtime, [muhurat.id], !starred);
    if (saved && !starred) onShortlisted?.();
  }

  const name = `${t.addToShortlist}: ${subjectOf(muhurat, f)}`;
  const star = {
    role: 'checkbox',
    'aria-checked': starred,
    icon: starred ? 'star' : 'star-outline',
    onPress: () => void toggle(),
  } as const;
  return variant ? (
    <Button
      {...star}
      variant={variant}
      label={t.addToShortlist}
      aria-label={name}
      className="grow basis-[7rem]"
    />
  ) : (
    <IconButton {...star} label={name} />
  );
}
