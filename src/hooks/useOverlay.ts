import {useState} from 'react';

/** Tracks which one of a screen's sheets and dialogs is open. */
export function useOverlay<Overlay>() {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const openOverlay: (overlay: Overlay) => void = setOverlay;
  return {overlay, openOverlay, closeOverlay: () => setOverlay(null)};
}
