import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@vanity/core/rules/imports';
import { useEffect, useState } from 'react';
import { assertFileSize } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { getDevice } from '../../state/current-device.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, WriteButton } from '../../ui/button.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { NoteField } from '../../ui/text-field.tsx';
import { ImportPreview } from './import-preview.tsx';
import type { ImportSource } from './import-requests.ts';

export const ImportScreen = withCurrentUser('stock.importTitle', function Import() {
  const { translate } = useTranslator();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const pickAction = useAction(async () => {
    const file = await getDevice().files.pickSpreadsheet();
    if (file) assertFileSize(file, MAX_IMPORT_BYTES);
    setSource(file);
  });
  useEffect(
    () => () =>
      void (source && typeof source !== 'string' && getDevice().files.discardFile(source)),
    [source],
  );
  if (source) return <ImportPreview source={source} onRestart={() => setSource(null)} />;
  return (
    <Screen
      title={translate('stock.importTitle')}
      footer={
        pastedText.trim() !== '' && (
          <WriteButton
            kind="primary"
            label={translate('stock.preview')}
            onPress={() => setSource(pastedText)}
          />
        )
      }
    >
      <EmptyState
        icon="spreadsheet"
        title={translate('stock.importHeadline')}
        message={translate('stock.importMessage', { maximum: MAX_IMPORT_ROWS })}
      >
        <Button kind="primary" label={translate('stock.chooseFile')} onPress={pickAction.run} />
        <RefusalNotice action={pickAction} />
      </EmptyState>
      <NoteField
        label={translate('stock.pasteRows')}
        placeholder={translate('stock.pasteExample')}
        value={pastedText}
        onChangeText={setPastedText}
        autoCapitalize="none"
        autoCorrect={false}
        scrollEnabled
        style={{ height: 160 }}
      />
    </Screen>
  );
});
