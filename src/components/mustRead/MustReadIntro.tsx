import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { RowGroup } from '@/components/primitives/RowGroup';
import { CheckboxRow } from '@/components/primitives/Rows';
import { useBottomClearance } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import type { MustReadSuggestion } from '@/db/mustReadView';
import { useMustReadSuggestions } from '@/hooks/useMustRead';
import { useChangeMembership } from '@/hooks/useSetMustRead';
import { SPACE } from '@/theme';

function Suggestions({ suggestions }: { suggestions: readonly MustReadSuggestion[] }): ReactNode {
  const { t } = useTranslation('mustRead');
  const changeMembership = useChangeMembership();
  const [uncheckedIds, setUncheckedIds] = useState<number[]>([]);
  const feedIds = suggestions.map(({ feedId }) => feedId).filter((id) => !uncheckedIds.includes(id));
  const count = feedIds.length;

  return (
    <>
      <RowGroup title={t('intro.suggestions')} footer={t('intro.suggestionsFooter')}>
        {suggestions.map(({ feedId, title, openCount, starCount }) => (
          <CheckboxRow
            key={feedId}
            label={title}
            hint={[
              openCount > 0 && t('intro.opened', { count: openCount }),
              starCount > 0 && t('intro.starred', { count: starCount }),
            ]
              .filter(Boolean)
              .join(', ')}
            checked={feedIds.includes(feedId)}
            onChange={(isChecked) =>
              setUncheckedIds(
                isChecked ? uncheckedIds.filter((id) => id !== feedId) : [...uncheckedIds, feedId],
              )
            }
          />
        ))}
      </RowGroup>
      <Button
        icon="flash"
        label={t('intro.addSuggestions', { count })}
        disabled={count === 0}
        onPress={() =>
          changeMembership({
            targets: { feedIds, folderIds: [] },
            name: t('feedCount', { count }),
            isMustRead: true,
          })
        }
      />
    </>
  );
}

/** Explains Must Read while it has no feeds, and suggests some. */
export function MustReadIntro(): ReactNode {
  const { t } = useTranslation('mustRead');
  const suggestions = useMustReadSuggestions();
  const paddingBottom = useBottomClearance();
  if (!suggestions) return null;
  const hasSuggestions = suggestions.length > 0;

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <EmptyState testID="must-read-intro" icon="flash" title={t('intro.title')} message={t('intro.message')}>
        <View style={styles.choices}>
          {hasSuggestions && <Suggestions suggestions={suggestions} />}
          <Button
            variant={hasSuggestions ? 'secondary' : 'primary'}
            label={t('chooseFeeds')}
            onPress={() => router.navigate('/must-read-feeds')}
          />
          {!hasSuggestions && (
            <Text variant="caption" color="muted" align="center">
              {t('intro.noSuggestions')}
            </Text>
          )}
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  choices: { width: '100%', maxWidth: 400, gap: SPACE.md },
});
