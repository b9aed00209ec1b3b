import { useShareFile } from '@/hooks/Sheets/useSheetMutations';
import type { ExportFile } from '@/services/exportFiles';

import { DownloadRow, type DownloadRowText } from './DownloadRow';

export function FileRow({ file, ...text }: DownloadRowText & { file: ExportFile }) {
  const { mutate, isPending, error } = useShareFile();
  return <DownloadRow {...text} isBusy={isPending} error={error} onPress={() => mutate(file)} />;
}
