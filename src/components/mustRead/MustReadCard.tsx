import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { SelectablePressable } from '@/components/selection/SelectablePressable';
import { listProblems } from '@/domain/mustReadStatus';
import { useAccounts } from '@/hooks/useAccounts';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { useMustReadCount, useMustReadHeadlines, useMustReadStatus } from '@/hooks/useMustRead';
import { getHeadline } from '@/locales/articleText';
import { describeCaveats, describeLastCheck } from '@/locales/describeCaveats';
import { formatAge, formatNumber } from '@/locales/format';
import { RADIUS, SPACE, useTheme } from '@/theme';

export const MUST_READ_CARD_KEY = 'mustRead';

interface CardSummary {
  /** Replaces the unread count. */
  heading?: string;
  note?: { icon: IconName; text: string };
}

function useCardSummary(unreadCount: number | undefined): CardSummary {
  const { t } = useTranslation('mustRead');
  const now = useCurrentMinute();
  const accounts = useAccounts() ?? [];
  const status = useMustReadStatus();
  if (!status || unreadCount === undefined) return {};
  const hasUnread = unreadCount > 0;
  if (status.feedCount === 0) {
    return { heading: t('card.invitationTitle'), note: { icon: 'add-circle', text: t('card.invitation') } };
  }
  const caveats = hasUnread ? listProblems(status) : status.caveats;
  if (caveats.length > 0) {
    const text = t(hasUnread ? 'status.incomplete' : 'status.uncertain', {
      caveats: describeCaveats(caveats, accounts, now),
    });
    return { note: { icon: listProblems(status).length > 0 ? 'warning' : 'sync', text } };
  }
  if (hasUnread) return {};
  return {
    heading: t('status.caughtUp'),
    note: { icon: 'checkmark-circle', text: describeLastCheck(status, now) },
  };
}

export function MustReadCard(): ReactNode {
  const { t } = useTranslation(['mustRead', 'sources']);
  const now = useCurrentMinute();
  const { colors } = useTheme();
  const loadedCount = useMustReadCount();
  const { heading, note } = useCardSummary(loadedCount);
  const unreadCount = loadedCount ?? 0;
  const articles = useMustReadHeadlines() ?? [];
  const spokenParts = [
    t('title'),
    heading ?? t('sources:unreadCount', { count: unreadCount }),
    ...articles.map(getHeadline),
    note?.text,
  ];

  return (
    <SelectablePressable
      selectionKey={MUST_READ_CARD_KEY}
      testID="card-must-read"
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate('/must-read')}
      radius={RADIUS.hero}
      style={[styles.card, { backgroundColor: colors.accent }]}
      pressedStyle={styles.pressed}
    >
      <View style={[styles.disc, styles.largeDisc, { backgroundColor: colors.onAccent }]} />
      <View style={[styles.disc, styles.smallDisc, { backgroundColor: colors.onAccent }]} />
      <View style={styles.summary}>
        <View style={styles.line}>
          <Icon name="flash" size={15} color="onAccent" />
          <Text variant="label" color="onAccent" style={styles.flexible}>
            {t('title')}
          </Text>
          <Icon name="chevron-forward" size={18} color="onAccentMuted" />
        </View>
        {heading ? (
          <Text variant="sheetTitle" color="onAccent" style={styles.heading}>
            {heading}
          </Text>
        ) : (
          <View style={styles.figure}>
            <Text variant="figure" color="onAccent" maxFontSizeMultiplier={1.5}>
              {formatNumber(unreadCount)}
            </Text>
            <Text variant="rowTitle" color="onAccentMuted">
              {t('card.unread')}
            </Text>
          </View>
        )}
      </View>
      <View style={[styles.strip, { backgroundColor: colors.accentStrong }]}>
        {articles.map((article) => (
          <View key={article.id} style={styles.line}>
            <Text variant="label" color="onAccent" numberOfLines={1} style={styles.flexible}>
              {getHeadline(article)}
            </Text>
            <Text variant="caption" color="onAccentMuted">
              {formatAge(article.publishedAt, 'short', now)}
            </Text>
          </View>
        ))}
        {note && (
          <View style={styles.line}>
            <Icon name={note.icon} size={16} color="onAccentMuted" />
            <Text variant="label" weight="regular" color="onAccent" style={styles.flexible}>
              {note.text}
            </Text>
          </View>
        )}
      </View>
    </SelectablePressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md, overflow: 'hidden' },
  pressed: { opacity: 0.85 },
  disc: { position: 'absolute', borderRadius: RADIUS.round, opacity: 0.07 },
  largeDisc: { top: -90, right: -50, width: 220, height: 220 },
  smallDisc: { top: -40, right: -30, width: 120, height: 120 },
  summary: { paddingHorizontal: 6, paddingTop: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  heading: { paddingVertical: 7 },
  strip: {
    justifyContent: 'center',
    gap: 6,
    minHeight: 62,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
  },
});
