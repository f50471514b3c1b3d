import { useAction } from '../api/use-action.ts';
import { WriteButton } from './button.tsx';
import { RefusalNotice } from './refusal-notice.tsx';

export function DownloadButton({
  label,
  download,
}: {
  label: string;
  download: () => Promise<void>;
}) {
  const action = useAction(download);
  return (
    <>
      <WriteButton icon="download" label={label} action={action} onPress={action.run} />
      <RefusalNotice action={action} />
    </>
  );
}
