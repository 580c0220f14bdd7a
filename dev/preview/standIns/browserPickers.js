import {writeData} from './browserFiles';

function choose({multiple = false, accept = ''}) {
    const input = Object.assign(document.createElement('input'), {type: 'file', multiple, accept, hidden: true});
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = () => resolve([...input.files].map((file) => ({name: file.name, size: file.size, copyTo: (path) => writeData(path, file)})));
        input.oncancel = () => resolve([]);
        input.click();
    }).finally(() => input.remove());
}

export const createBrowserPickers = () => ({
    pickFiles: ({multiple} = {}) => choose({multiple}),
    pickPhotos: ({multiple, videos} = {}) => choose({multiple, accept: videos ? 'image/*,video/*' : 'image/*'}),
});
