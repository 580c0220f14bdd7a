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

export function ListingFields({control}) {
    const [description, tags] = useWatch({control, name: ['description', 'tags']});
    const {field: visibility} = useController({control, name: 'visibility'});
    const {field: allowRemix} = useController({control, name: 'allowRemix'});
    return (
        <>
            <FormField control={control} name="title" label="Title" />
            <FormField
                control={control}
                name="description"
                label="Description"
                multiline
                placeholder="What is it, and what can people do in it?"
                note={`${textLength(description)} of ${LIMITS.descriptionLength}`}
            />
            <FormField
                control={control}
                name="tags"
                label="Tags"
                autoCapitalize="none"
                placeholder="Separated by commas, like art, low poly"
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
