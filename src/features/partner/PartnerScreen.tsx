import { useAppStore } from '../../hooks/useAppStore';
import { selectIsPaired } from '../../store/selectors';
import { UnpairedView } from '../pairing/UnpairedView';
import { RetainedItemLinks } from './kept/RetainedItemLinks';
import { PairedView } from './PairedView';

export function PartnerScreen() {
  const isPaired = useAppStore(selectIsPaired);
  if (isPaired) return <PairedView />;
  return (
    <UnpairedView>
      <RetainedItemLinks />
    </UnpairedView>
  );
}
