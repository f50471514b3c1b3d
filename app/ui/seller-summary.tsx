import type { Profile } from '@vanity/core/api/accounts';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function Stars({ count }: { count: number }) {
  const { translate } = useTranslator();
  return (
    <Row gap={2} accessible role="img" aria-label={translate('order.starCount', { count })}>
      {STAR_VALUES.map((value) => (
        <Icon key={value} name="star" size={16} color="accent" isFilled={value <= count} />
      ))}
    </Row>
  );
}

export function SellerSummary({
  profile,
}: {
  profile: Pick<Profile, 'displayName' | 'ratingAvg' | 'ratingCount' | 'createdAt'>;
}) {
  const palette = usePalette();
  const { translate, localizeDigits } = useTranslator();
  const name = profile.displayName ?? translate('account.deletedAccount');
  return (
    <Row fills gap={12}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: palette.primary }]}>
        <Text variant="heading" color="onPrimary" allowFontScaling={false}>
          {Array.from(name)[0]?.toUpperCase()}
        </Text>
      </View>
      <Column fills gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Row wraps gap={10} lineGap={0}>
          {profile.ratingCount > 0 && (
            <Row gap={4}>
              <Icon name="star" size={14} color="accent" isFilled />
              <Text variant="label">{localizeDigits(Number(profile.ratingAvg).toFixed(1))}</Text>
            </Row>
          )}
          <Text variant="caption">
            {translate('account.ratingCount', { count: profile.ratingCount })}
          </Text>
          <Text variant="caption">
            {translate('account.memberSince', { time: profile.createdAt })}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
