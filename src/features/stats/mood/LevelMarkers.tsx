import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MoodFace } from '../../../components/mood/MoodFace';
import type { MoodScale } from '../../../domain/schemas/moodEntry';
import { roundToLevel } from '../../../domain/statistics/scaleAverage';
import { Dot } from '../../../ui/graphics/Dot';
import { Column } from '../../../ui/layout';
import { useScaleColor } from '../charts/LinePlot';
import type { ValueAxis } from '../charts/timeChartLayout';

interface LevelMarkersProps {
  scale: MoodScale;
  /** One for each column. Null leaves it empty. */
  averages: readonly (number | null)[];
  axis: ValueAxis;
  size: number;
}

/** Equal columns of a row, each with a face or a dot at the height of its average. */
export function LevelMarkers({ scale, averages, axis, size }: LevelMarkersProps): ReactNode {
  const getColor = useScaleColor(scale);
  const markerSize = scale === 'mood' ? size : size / 2;
  return averages.map((average, index) => (
    <Column key={index} isFlexible align="center">
      {average !== null && (
        <View style={{ marginTop: axis.getY(average) - markerSize / 2 }}>
          {scale === 'mood' ? (
            <MoodFace mood={roundToLevel(average)} size={markerSize} />
          ) : (
            <Dot color={getColor(average)} size={markerSize} />
          )}
        </View>
      )}
    </Column>
  ));
}
