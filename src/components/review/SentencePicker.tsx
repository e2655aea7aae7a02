import type { Citation } from '@pagesprout/domain/contracts/review';
import { getComparisonKey } from '@pagesprout/domain/text';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../config/layout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function getSearchKey(text: string): string {
  return getComparisonKey(text).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

interface SentencePickerProps {
  citations: Citation[];
  onChoose: (citation: Citation) => void;
}

/** A searchable list of a material's sentences, by page. */
export function SentencePicker({ citations, onChoose }: SentencePickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchKey = getSearchKey(searchText);
  const matches = citations.filter((item) => getSearchKey(item.sourceExcerpt).includes(searchKey));

  return (
    <>
      <View style={styles.search}>
        <Text color="secondary">{t('review.write.prompt')}</Text>
        <TextField
          label={t('review.write.search')}
          isLabelHidden
          placeholder={t('review.write.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          testID="write-search"
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ sourcePage, sourceExcerpt }) => `${sourcePage} ${sourceExcerpt}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="secondary" isCentered style={styles.noMatches}>
            {t('review.write.noMatches')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {matches[index - 1]?.sourcePage !== item.sourcePage && (
              <SectionHeading title={t('review.card.page', { page: item.sourcePage })} />
            )}
            <Card isPadded={false}>
              <Touchable onPress={() => onChoose(item)} style={styles.row} testID="write-sentence">
                <Text variant="secondary" style={styles.sentence}>
                  {item.sourceExcerpt}
                </Text>
                <Icon name="chevron-forward" color="secondary" />
              </Touchable>
            </Card>
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
  noMatches: { padding: SPACING.xxl },
  item: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  sentence: { flex: 1 },
});
