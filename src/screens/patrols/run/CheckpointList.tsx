import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/Card';
import { Divider } from '@/components/Divider';
import type { PatrolCheckpointResult } from '@/services/generated/api';

import { CheckpointRow } from '../CheckpointRow';

const BORDERS_HEIGHT = 2;
/** Two rows. */
const MIN_HEIGHT = 124;

interface CheckpointListProps {
  checkpoints: readonly PatrolCheckpointResult[];
  nextIndex: number;
  onSkip(index: number): void;
}

/** A card as tall as its rows or the space left, which keeps the next checkpoint in view. */
export function CheckpointList({
  checkpoints,
  nextIndex,
  onSkip,
}: CheckpointListProps): ReactElement {
  const listRef = useRef<FlashListRef<PatrolCheckpointResult>>(null);
  const [maxHeight, setMaxHeight] = useState<number>();
  const minHeight = Math.min(MIN_HEIGHT, maxHeight ?? MIN_HEIGHT);
  const [isLoaded, setIsLoaded] = useState(false);
  // A banner in the footer shrinks the card, which can hide the next checkpoint.
  const [cardHeight, setCardHeight] = useState(0);

  useEffect(() => {
    if (!isLoaded || nextIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: nextIndex, viewPosition: 0.5, animated: true });
  }, [isLoaded, nextIndex, cardHeight]);

  return (
    <View
      style={[useCardStyle(), styles.card, { minHeight, maxHeight }]}
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={checkpoints}
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <Divider isInset />}
            <CheckpointRow
              checkpoint={item}
              index={index}
              openState={index === nextIndex ? 'next' : 'open'}
              onSkip={() => onSkip(index)}
            />
          </>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        onContentSizeChange={(_, height) => {
          // The content is empty until the list has measured the card.
          if (height > 0) setMaxHeight(height + BORDERS_HEIGHT);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, overflow: 'hidden' } });
