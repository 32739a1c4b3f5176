import { useMutation } from '@tanstack/react-query';
import { Platform, type TextInput } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Rows';
import { View } from '@/components/ui/View';
import { XLSX_MIME_TYPE } from '@/core/files/workbook/types';
import { MAX_MEGABYTES } from '@/core/office/bulk/sheet';
import { listFromFile, type ListSource } from '@/lib/office/bulk/list';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useProgress } from '@/lib/office/bulk/use-progress';
import { useServices, useToast } from '@/lib/runtime/runtime';

/** A text field that holds more than this is slow to draw and to type in. */
const LONGEST_EDITABLE = 10_000;

/** Phones and Windows give CSV files all of these types. */
const CSV_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];
const FILE_TYPES = [XLSX_MIME_TYPE, ...CSV_TYPES];

interface ListInputProps {
  source: ListSource;
  lines?: number;
  onType(text: string): void;
  onReplace(source: ListSource): void;
}

export function ListInput({ source, lines, onType, onReplace }: ListInputProps) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const { filePicker } = useServices();
  const toast = useToast();
  const onError = () => toast({ message: t.notOpened, tone: 'error' });
  const [share, onProgress] = useProgress();
  const reading = useMutation({
    async mutationFn({ name, content }: { name: string; content: Uint8Array }) {
      onReplace(await listFromFile(name, content, onProgress));
    },
    onError,
    gcTime: 0,
  });

  async function openFile() {
    const file = await filePicker.pickBytes({ mimeTypes: FILE_TYPES, maxBytes: MAX_MEGABYTES * 1e6 });
    if (file.kind === 'picked') reading.mutate(file);
    if (file.kind === 'too-large') onReplace({ name: file.name, text: '', refusal: file });
  }

  /** A browser would lay out every pasted line before it reported the change. */
  function catchLongPaste(input: TextInput | null) {
    if (!input) return;
    (input as unknown as HTMLElement).onpaste = (event) => {
      const { value, selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
      const pasted = event.clipboardData?.getData('text') ?? '';
      if (pasted.length <= LONGEST_EDITABLE) return;
      event.preventDefault();
      onReplace({
        name: t.pasted,
        text: value.slice(0, selectionStart) + pasted + value.slice(selectionEnd),
      });
    };
  }

  if (reading.isPending) return <Progress label={t.opening} share={share} />;

  if (source.name)
    return (
      <Card className="flex-row items-center p-0 pr-1">
        <Row
          className="flex-1"
          icon="document-text-outline"
          title={source.name}
          detail={lines ? t.lines(f.number(lines)) : undefined}
        />
        <IconButton label={t.remove} icon="close-outline" onPress={() => onReplace({ text: '' })} />
      </Card>
    );

  return (
    <View className="gap-2">
      <Field
        ref={Platform.OS === 'web' ? catchLongPaste : undefined}
        label={t.dates}
        placeholder={bulkStrings[f.language].example}
        hint={source.text ? undefined : t.hint}
        value={source.text}
        onChangeText={(text) =>
          text.length > LONGEST_EDITABLE ? onReplace({ name: t.pasted, text }) : onType(text)
        }
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        inputClassName="max-h-60 min-h-36"
      />
      <Button label={t.openFile} icon="folder-open-outline" onPress={() => openFile().catch(onError)} />
    </View>
  );
}
