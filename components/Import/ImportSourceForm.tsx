import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextBox } from '@/components/ui/form/TextBox';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createFileForm } from '@/services/api/uploads';
import { getErrorMessage } from '@/services/apiError';

const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/tab-separated-values',
  'application/csv',
  // Windows and some Android file providers report a CSV file with this type.
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

type ImportSourceFormProps = {
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the pasted text or the picked file as a multipart body. A rejection is shown. */
  onPreview: (fileForm: FormData) => Promise<unknown>;
};

/** The first step of an import: pick a spreadsheet or paste text. */
export function ImportSourceForm({ onPreview, text, ...textBoxProps }: ImportSourceFormProps) {
  const services = useServices();
  const isOnline = useIsOnline();
  const preview = useMutation({
    mutationFn: async (source: 'file' | 'text') => {
      const file =
        source === 'file'
          ? await services.pickDocument(SPREADSHEET_MIME_TYPES)
          : services.createTextFile(text);
      if (file) await onPreview(await createFileForm(services, file));
    },
  });
  const pendingSource = preview.isPending ? preview.variables : null;

  return (
    <>
      {preview.error && <Notice tone="error" message={getErrorMessage(preview.error)} />}
      <Button
        variant="outline"
        icon="document-attach-outline"
        label="Choose a CSV, TSV or Excel file"
        isBusy={pendingSource === 'file'}
        disabled={!isOnline || pendingSource === 'text'}
        onPress={() => preview.mutate('file')}
      />
      <AppText variant="overline" color="textMuted" align="center">
        or
      </AppText>
      <TextBox multiline autoCorrect={false} value={text} {...textBoxProps} />
      <Button
        label="Review"
        isBusy={pendingSource === 'text'}
        disabled={!isOnline || !text.trim() || pendingSource === 'file'}
        onPress={() => preview.mutate('text')}
      />
    </>
  );
}
