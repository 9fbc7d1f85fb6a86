import { distanceKm, type Position } from '@loyalty/rules/distance';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { askForLocation, locationAccess, readPosition } from '@/lib/location';

interface Whereabouts {
  position: Position | null;
  /** Why there is no position. Null while the first reading is still under way. */
  obstacle: 'askable' | 'blocked' | 'unavailable' | null;
}

/** A smaller move is noise, which would only reshuffle a list under a thumb. */
const NOTICEABLE_KM = 0.05;

// In memory only: the position is neither saved nor sent.
const useWhereabouts = create<Whereabouts>(() => ({ position: null, obstacle: null }));

/** Prompts only with `mayPrompt`, which is for a tap. Resolves with what still stands in the way. */
export async function locate({ mayPrompt = false } = {}): Promise<Whereabouts['obstacle']> {
  try {
    const access = await (mayPrompt ? askForLocation() : locationAccess());
    if (access === 'granted') {
      const read = await readPosition({ mayPrompt });
      useWhereabouts.setState(({ position }) => ({
        position: position && distanceKm(position, read) < NOTICEABLE_KM ? position : read,
        obstacle: null,
      }));
    } else {
      useWhereabouts.setState({ position: null, obstacle: access });
    }
  } catch {
    useWhereabouts.setState(({ position }) => ({ obstacle: position ? null : 'unavailable' }));
  }
  return useWhereabouts.getState().obstacle;
}

/** Where the phone is, if that is already allowed. It never prompts, and reads again on resume. */
export function usePosition(): Whereabouts {
  useEffect(() => {
    void locate();
    return focusManager.subscribe((isFocused) => void (isFocused && locate()));
  }, []);
  return useWhereabouts();
}
