import { createContext, useContext } from 'react';
import type { TimeScale } from './timeScale';

interface Plot {
  scale: TimeScale;
  width: number;
  /** The x coordinates of the grid lines. Each lane draws its own, so that none crosses a label. */
  gridPositions: number[];
}

export const PlotContext = createContext<Plot | null>(null);

export function usePlot(): Plot {
  const plot = useContext(PlotContext);
  if (plot === null) {
    throw new Error('usePlot requires a TimePlot');
  }
  return plot;
}
