import { parseNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { formatPhone, isUaeMobile } from '@vanity/core/rules/phone';
import { isRefusal } from '@vanity/core/rules/refusal';
import { useEffect, useRef, useState } from 'react';
import { callApi } from '../../api/client.ts';
import { uploadPhoto } from '../../api/drafts.ts';
import { useConfig } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import type { LocalFile } from '../../device.ts';
import { parseNumberParams } from '../../navigation/number-params.ts';
import { useGoBack, type UserScreenProps } from '../../navigation/routes.ts';
import { getDevice } from '../../state/current-device.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, WriteButton } from '../../ui/button.tsx';
import { CodeForm } from '../../ui/code-form.tsx';
import { NumberInputs, NumberPreview } from '../../ui/number-inputs.tsx';
import { Photo } from '../../ui/photo.tsx';
import { PickPhotoButton } from '../../ui/pick-photo-button.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';

type Outcome = 'verified' | 'disputed' | 'submitted';

interface ProofProps {
  number: VanityNumber;
  onDone: (outcome: Outcome) => void;
}

function CodeProof({ number, onDone }: ProofProps) {
  const { translate } = useTranslator();
  const [isSent, setIsSent] = useState(false);
  const sendAction = useAction(
    () => callApi('POST /v1/ownership/request-code', { body: number }),
    () => setIsSent(true),
  );
  const verifyAction = useAction(
    (attempt, code: string) =>
      callApi('POST /v1/ownership/verify-code', { ...attempt, body: { ...number, code } }),
    ({ outcome }) => onDone(outcome),
  );
  return (
    <>
      <Text>{translate('ownership.codeMessage')}</Text>
      <CodeForm
        sentTo={isSent ? formatPhone(number.value) : null}
        sendAction={sendAction}
        onSend={sendAction.run}
        verifyAction={verifyAction}
        verifyLabel={translate('sell.verify')}
      >
        <RefusalNotice action={sendAction} />
        <RefusalNotice action={verifyAction} fields={['code']} />
      </CodeForm>
    </>
  );
}

function CertificateProof({ number, onDone }: ProofProps) {
  const { translate } = useTranslator();
  const [certificate, setCertificate] = useState<LocalFile | null>(null);
  const uploadedIds = useRef<Record<string, string>>({});
  const action = useAction(
    async (attempt, file: LocalFile) => {
      const certificateId = (uploadedIds.current[file.handle] ??= await uploadPhoto(
        'POST /v1/ownership/certificates',
        file,
      ));
      await callApi('POST /v1/ownership/proofs', {
        ...attempt,
        body: { ...number, certificateId },
      });
    },
    () => onDone('submitted'),
  );
  // The device must not keep a copy of an identity document.
  useEffect(
    () => () => void (certificate && getDevice().files.discardFile(certificate)),
    [certificate],
  );
  return (
    <>
      <Text>{translate('ownership.certificateMessage')}</Text>
      {certificate && <Photo source={certificate} label={translate('ownership.certificate')} />}
      <PickPhotoButton
        label={translate('ownership.addCertificate')}
        deniedMessage={translate('ownership.photosDenied')}
        onPick={setCertificate}
      />
      <RefusalNotice action={action} />
      {certificate && (
        <WriteButton
          kind="primary"
          label={translate('ownership.submit')}
          action={action}
          onPress={() => action.run(certificate)}
        />
      )}
    </>
  );
}

export const OwnershipScreen = withCurrentUser(
  'ownership.title',
  function Ownership({ route }: UserScreenProps<'Ownership'>) {
    const { translate } = useTranslator();
    const goBack = useGoBack();
    const hasSms = useConfig()?.hasSms;
    const [fields, setFields] = useState(() => parseNumberParams(route.params));
    const [outcome, setOutcome] = useState<Outcome | null>(null);
    const number = parseNumber(fields);
    const Proof =
      !isRefusal(number) && hasSms && isUaeMobile(number.value) ? CodeProof : CertificateProof;
    return (
      <Screen title={translate('ownership.title')}>
        <NumberPreview fields={fields} />
        {!route.params?.value && !outcome && (
          <NumberInputs
            fields={fields}
            onChange={(changes) => setFields({ ...fields, ...changes })}
            refusals={{}}
          />
        )}
        {outcome ? (
          <EmptyState
            icon={outcome === 'verified' ? 'verified' : 'clock'}
            title={translate(`ownership.${outcome}`)}
            message={translate(`ownership.${outcome}Message`)}
          >
            <Button kind="primary" label={translate('common.done')} onPress={goBack} />
          </EmptyState>
        ) : (
          !isRefusal(number) && <Proof number={number} onDone={setOutcome} />
        )}
      </Screen>
    );
  },
);
