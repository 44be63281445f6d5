import Sheet from '@/components/layout/Sheet';
import RateEditor from './RateEditor';

export default function RateSheet({ place, draft, onClose }) {
  return (
    <Sheet hasForm title={`Rate at ${place.name}`} onClose={onClose}>
      <RateEditor placeId={place.id} draft={draft} onDone={onClose} />
    </Sheet>
  );
}
