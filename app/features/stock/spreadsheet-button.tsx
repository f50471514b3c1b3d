import { useState } from 'react';
import { downloadFile } from '../../api/client.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { DownloadButton } from '../../ui/download-button.tsx';
import { Sheet } from '../../ui/sheet.tsx';

export function SpreadsheetButton() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('stock.spreadsheets');

  function openImport() {
    setIsOpen(false);
    navigation.navigate('Import');
  }

  return (
    <>
      <IconButton icon="spreadsheet" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Button
            kind="primary"
            icon="spreadsheet"
            label={translate('stock.importTitle')}
            onPress={openImport}
          />
          <DownloadButton
            label={translate('stock.exportListings')}
            download={() => downloadFile('GET /v1/me/listings/export', 'listings.xlsx')}
          />
          <DownloadButton
            label={translate('earnings.exportSales')}
            download={() => downloadFile('GET /v1/me/sales/export', 'sales.xlsx')}
          />
        </Sheet>
      )}
    </>
  );
}
