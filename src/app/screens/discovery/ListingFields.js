import {useController, useWatch} from 'react-hook-form';
import {tagsInText} from 'core/discovery/tags';
import {textLength} from 'core/fields';
import {LIMITS} from 'core/limits';
import {FormField, Section, Segmented, Text, ToggleRow} from 'app/components';

const VISIBILITIES = [
    {value: 'public', label: 'Public'},
    {value: 'link', label: 'Link only'},
];

const WHO_FINDS_IT = {public: 'Listed in Discovery.', link: 'Not listed anywhere.'};

/** While it is being published a listing isn't `editable`, since the answer replaces what the fields hold. */
export function ListingFields({form: {control, setFocus}, editable}) {
    const [description, tags] = useWatch({control, name: ['description', 'tags']});
    const {field: visibility} = useController({control, name: 'visibility'});
    const {field: allowRemix} = useController({control, name: 'allowRemix'});
    return (
        <>
            <FormField
                control={control}
                readOnly={!editable}
                name="title"
                label="Title"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('description')}
            />
            <FormField
                control={control}
                readOnly={!editable}
                name="description"
                label="Description"
                multiline
                placeholder="What is it, and what can people do in it?"
                note={`${textLength(description)} of ${LIMITS.descriptionLength}`}
            />
            <FormField
                control={control}
                readOnly={!editable}
                name="tags"
                label="Tags"
                autoCapitalize="none"
                enterKeyHint="done"
                placeholder="art, low poly"
                hint="Put a comma between tags."
                note={`${tagsInText(tags).length} of ${LIMITS.tags}`}
            />
            <Section title="Visibility">
                <Segmented label="Visibility" options={VISIBILITIES} value={visibility.value} onChange={visibility.onChange} />
                <Text variant="caption" tone="textMuted">
                    {WHO_FINDS_IT[visibility.value]} Anyone with the link can play it in a browser, without an account.
                </Text>
            </Section>
            <ToggleRow label="Allow remix" hint="Others can make their own copy, with credit to you." value={allowRemix.value} onChange={allowRemix.onChange} />
        </>
    );
}
