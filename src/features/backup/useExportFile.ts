import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { PickedFile } from '../../services/DocumentPicker';

/** Picks and checks an export. Its temporary copy is deleted on unmount or on the next pick. */
export function useExportFile() {
  const { backup, services } = useRuntime();
  const [checkProgress, setCheckProgress] = useState(0);
  const check = useMutation({
    mutationFn: (pickedFile: PickedFile) => backup.openFile(pickedFile, setCheckProgress),
    onMutate: () => setCheckProgress(0),
  });
  const pickFile = useAction(services.documentPicker.pickFile, {
    onSuccess: (pickedFile) => pickedFile && check.mutate(pickedFile),
  });

  const uri = check.variables?.uri;
  useEffect(() => {
    if (uri === undefined) return;
    return () => {
      services.files
        .deleteFile(uri)
        .catch((error: unknown) =>
          services.logger.logError('Failed to delete a picked file', error),
        );
    };
  }, [services, uri]);

  return {
    pickFile,
    file: check.data,
    error: check.error,
    isChecking: check.isPending,
    checkProgress,
  };
}
