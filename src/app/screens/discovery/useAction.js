import {useMutation} from '@tanstack/react-query';
import {useToast} from 'app/components';

/** Work that a tap starts, as `{run, busy}`. A failure shows as a toast. */
export function useAction(work) {
    const toast = useToast();
    const {mutate, isPending} = useMutation({mutationFn: work, onError: (error) => toast.error(error)});
    return {run: (value) => mutate(value), busy: isPending};
}
