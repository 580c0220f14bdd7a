import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/** A TextField bound to a field of a react-hook-form form. */
export function FormField({control, name, error, ...rest}) {
    const {field, fieldState} = useController({control, name});
    return (
        <TextField
            ref={field.ref}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message ?? error}
            {...rest}
        />
    );
}
