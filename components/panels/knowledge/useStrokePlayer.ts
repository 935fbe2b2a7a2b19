import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

interface PlayerState {
  /** `playing` writes the whole character; `stepping` writes one stroke and holds it. */
  mode: 'playing' | 'stepping' | 'finished';
  /** 1-based index of the stroke being written or held. Absent when finished. */
  strokeIndex?: number;
  /** Changes whenever the animation must restart. */
  playbackId: number;
}

export interface StrokePlayer extends PlayerState {
  canStepBack: boolean;
  canStepForward: boolean;
  replayStrokes(): void;
  showStroke(strokeIndex: number): void;
  showPreviousStroke(): void;
  showNextStroke(): void;
  handleStrokeStart(strokeIndex: number): void;
  handleFinish(): void;
}

export function useStrokePlayer(strokeCount: number): StrokePlayer {
  // With reduced motion nothing moves until the child asks for it.
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState<PlayerState>(
    isMotionReduced
      ? { mode: 'finished', playbackId: 0 }
      : { mode: 'playing', strokeIndex: 1, playbackId: 0 },
  );
  const { mode, strokeIndex, playbackId } = state;
  const showStroke = (index: number): void =>
    setState({
      mode: 'stepping',
      strokeIndex: Math.max(1, Math.min(strokeCount, index)),
      playbackId: playbackId + 1,
    });
  // The canvas commits after the screen does, so a replaced animation can still report progress.
  const updatePlayback = (next: PlayerState): void =>
    setState((current) =>
      current.mode === 'playing' && current.playbackId === next.playbackId ? next : current,
    );

  return {
    ...state,
    canStepBack: mode !== 'stepping' || strokeIndex !== 1,
    canStepForward: mode !== 'stepping' || strokeIndex !== strokeCount,
    replayStrokes: () => setState({ mode: 'playing', strokeIndex: 1, playbackId: playbackId + 1 }),
    showStroke,
    showPreviousStroke: () => showStroke(strokeIndex ? strokeIndex - 1 : strokeCount),
    showNextStroke: () => showStroke(strokeIndex ? strokeIndex + 1 : 1),
    handleStrokeStart: (index) =>
      updatePlayback({ mode: 'playing', strokeIndex: index, playbackId }),
    handleFinish: () => updatePlayback({ mode: 'finished', playbackId }),
  };
}
