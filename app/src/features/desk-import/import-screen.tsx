import { useSelection } from '@/features/desk';
import { ImportReview } from './import-review';
import { ImportStart } from './import-start';

export function ImportScreen() {
  const [id] = useSelection();
  return id ? <ImportReview key={id} id={id} /> : <ImportStart />;
}
