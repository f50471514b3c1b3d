import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ImportResult } from '@vanity/core/api/stock';
import type { ImportField } from '@vanity/core/rules/imports';
import { REGIONS, type Region } from '@vanity/core/rules/regions';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { toRefusal } from '../../api/client.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { DownloadButton } from '../../ui/download-button.tsx';
import { Menu, SwitchRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Progress } from '../../ui/progress.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SelectField } from '../../ui/select-field.tsx';
import { Text } from '../../ui/text.tsx';
import { ColumnMapping } from './column-mapping.tsx';
import { downloadRefusedRows, sendImport, type ImportSource } from './import-requests.ts';
import { ImportRowCard, OutcomeTotals } from './import-rows.tsx';

const REGION_OPTIONS = ['none', ...REGIONS] as const;
const PROGRESS_INTERVAL_MS = 500;

function ImportProgress({ progressId }: { progressId: string }) {
  const { translate } = useTranslator();
  const progress = useApiQuery(
    'GET /v1/imports/:id/progress',
    { id: progressId },
    { refetchInterval: PROGRESS_INTERVAL_MS },
  ).data;
  const label = progress?.totalCount
    ? translate('stock.progress', progress)
    : translate('sell.uploading');
  return (
    <>
      <Text variant="caption" align="center">
        {label}
      </Text>
      <Progress
        label={label}
        fraction={progress?.totalCount ? progress.processedCount / progress.totalCount : 0}
      />
    </>
  );
}

export function ImportPreview({
  source,
  onRestart,
}: {
  source: ImportSource;
  onRestart: () => void;
}) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const [importId] = useState(randomUUID);
  const [publish, setPublish] = useState(false);
  const [region, setRegion] = useState<Region>();
  const [mapping, setMapping] = useState<(ImportField | null)[]>();
  const [finalResult, setFinalResult] = useState<ImportResult | null>(null);
  const options = { publish, region, columns: mapping?.join(',') };

  const preview = useQuery({
    queryKey: ['import-preview', importId, options],
    queryFn: () => sendImport(source, { ...options, dryRun: true }),
    placeholderData: keepPreviousData,
    // A refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const importAction = useAction(
    () => sendImport(source, { ...options, progressId: importId }),
    setFinalResult,
  );
  const result = finalResult ?? preview.data;
  const rows = useMemo(
    () =>
      result && [
        ...result.rows.filter(({ error }) => error),
        ...result.rows.filter(({ error }) => !error),
      ],
    [result],
  );
  const changeCount =
    rows?.filter(({ outcome }) => outcome === 'created' || outcome === 'updated').length ?? 0;

  const optionFields = (
    <>
      <Menu>
        <SwitchRow
          label={translate('stock.publishNow')}
          detail={translate('stock.publishDetail')}
          isOn={publish}
          onChange={setPublish}
        />
      </Menu>
      <SelectField
        label={translate('stock.defaultRegion')}
        options={REGION_OPTIONS}
        selected={region ?? 'none'}
        getLabel={(option) => translate(option === 'none' ? 'stock.noRegion' : `number.${option}`)}
        onSelect={(option) => setRegion(option === 'none' ? undefined : option)}
      />
      {result && (
        <ColumnMapping
          columns={result.columns}
          mapping={mapping ?? result.columns.map(({ field }) => field)}
          onChange={setMapping}
        />
      )}
    </>
  );
  return (
    <Screen
      hasList
      title={translate(finalResult ? 'stock.importTitle' : 'stock.preview')}
      headerActions={
        <Button
          kind="link"
          label={translate('stock.startOver')}
          isDisabled={importAction.isPending}
          onPress={onRestart}
        />
      }
      footer={
        finalResult ? (
          <Button
            kind="primary"
            label={translate('stock.title')}
            onPress={() => navigation.popTo('MyListings', { status: publish ? 'active' : 'draft' })}
          />
        ) : (
          <>
            {importAction.isPending && <ImportProgress progressId={importId} />}
            <ActionFeedback action={importAction} />
            <WriteButton
              kind="primary"
              label={translate('stock.importCount', { count: changeCount })}
              action={importAction}
              isDisabled={changeCount === 0 || preview.isFetching}
              onPress={importAction.run}
            />
          </>
        )
      }
    >
      <PagedList
        query={{ data: rows, refusal: toRefusal(preview.error), refetch: preview.refetch }}
        gap={6}
        getKey={({ line }) => String(line)}
        header={
          <>
            {finalResult && (
              <Notice tone="good" icon="check" text={translate('stock.importDone')} />
            )}
            {rows && <OutcomeTotals rows={rows} />}
            {!finalResult && optionFields}
            {rows?.[0]?.error && (
              <DownloadButton
                label={translate('stock.downloadRefused')}
                download={() => downloadRefusedRows(source, options)}
              />
            )}
          </>
        }
        renderItem={(row) => <ImportRowCard row={row} />}
        empty={<Notice text={translate('stock.noRows')} />}
      />
    </Screen>
  );
}
