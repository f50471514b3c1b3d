import { Linking } from 'react-native';
import { useConfig } from '../api/queries.ts';
import { useTranslator } from '../state/preferences.ts';
import { Button } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

export function LegalLinks({ introduction }: { introduction?: string }) {
  const { translate } = useTranslator();
  const { termsUrl, privacyUrl } = useConfig() ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Column gap={0}>
      {introduction ? (
        <Text variant="caption" align="center">
          {introduction}
        </Text>
      ) : null}
      <Row wraps gap={16} style={{ justifyContent: 'center' }}>
        {termsUrl ? (
          <Button
            kind="link"
            label={translate('account.terms')}
            onPress={() => void Linking.openURL(termsUrl)}
          />
        ) : null}
        {privacyUrl ? (
          <Button
            kind="link"
            label={translate('account.privacyPolicy')}
            onPress={() => void Linking.openURL(privacyUrl)}
          />
        ) : null}
      </Row>
    </Column>
  );
}
