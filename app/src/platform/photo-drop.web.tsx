import { useState } from 'react';
import { toPickedPhoto } from './pick-photos.web';
import type { PhotoDropProps } from './types';

export function PhotoDrop({ label, colour, onDrop }: PhotoDropProps) {
  const [isOver, setIsOver] = useState(false);
  return (
    <div
      style={{
        padding: 48,
        textAlign: 'center',
        color: colour,
        font: '17px Mukta, sans-serif',
        border: `2px ${isOver ? 'solid' : 'dashed'}`,
      }}
      onDragOver={(event) => {
        event.preventDefault();
        setIsOver(true);
      }}
      onDragLeave={() => setIsOver(false)}
      onDrop={(event) => {
        event.preventDefault();
        setIsOver(false);
        onDrop([...event.dataTransfer.files].map(toPickedPhoto));
      }}
    >
      {label}
    </div>
  );
}
