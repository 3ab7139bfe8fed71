import { useContext } from 'react';
import { ToastContext, type ShowToast } from '../context/ToastContext';

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}
