import { MAX_PHOTO_BYTES } from '@vanity/core/rules/limits';
import { useState } from 'react';
import { assertFileSize } from '../api/client.ts';
import { useAction } from '../api/use-action.ts';
import type { LocalFile } from '../device.ts';
import { getDevice } from '../state/current-device.ts';
import { Button } from './button.tsx';
import { Notice } from './notice.tsx';
import { RefusalNotice } from './refusal-notice.tsx';

export function PickPhotoButton({
  label,
  deniedMessage,
  onPick,
}: {
  label: string;
  deniedMessage: string;
  onPick: (file: LocalFile) => void;
}) {
  const [isDenied, setIsDenied] = useState(false);
  const action = useAction(async () => {
    const file = await getDevice().files.pickPhoto();
    setIsDenied(file === 'permission_denied');
    if (file === null || file === 'permission_denied') return;
    assertFileSize(file, MAX_PHOTO_BYTES);
    onPick(file);
  });
  return (
    <>
      <Button icon="camera" label={label} onPress={action.run} />
      {isDenied && <Notice tone="quiet" text={deniedMessage} />}
      <RefusalNotice action={action} />
    </>
  );
}
