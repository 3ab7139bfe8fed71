import type { CoupleData } from '../../domain/recordData';
import { COUPLE_RECORD_ID } from '../../domain/records';
import { useAction, type Action } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';

export function useUpdateCouple(onSuccess?: () => void): Action<Partial<CoupleData>> {
  const { store } = useRuntime();
  return useAction((fields) => store.updateRecord('couple', COUPLE_RECORD_ID, fields), {
    onSuccess,
  });
}
