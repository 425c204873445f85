import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { LinkButton } from './Button.tsx';

/** The first few rows of a table, and the rest on request. */
export function Folded<Item>({
  items,
  most = 6,
  children: draw,
}: {
  items: readonly Item[];
  most?: number;
  children(item: Item): ReactElement;
}): ReactElement {
  const { t } = useWords();
  const [unfolded, setUnfolded] = useState(false);
  const folds = items.length > most + 1;
  return (
    <>
      {(folds && !unfolded ? items.slice(0, most) : items).map(draw)}
      {folds && (
        <View className="border-t border-hairline">
          <LinkButton
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={unfolded ? t('common.showFewer') : t('common.showAll', { total: items.length })}
            onPress={() => setUnfolded(!unfolded)}
          />
        </View>
      )}
    </>
  );
}
