/** @returns {import('core/ports/sockets').Sockets} */
export const createSockets = (serverUrl, Socket = global.WebSocket) => ({
    open(path, {onOpen, onText, onClose}) {
        const socket = new Socket(serverUrl.replace(/^http/, 'ws') + path);
        socket.onopen = () => onOpen();
        socket.onmessage = ({data}) => onText(data);
        socket.onclose = ({reason}) => onClose(reason);
        // A close follows every error.
        socket.onerror = () => {};
        return {
            send: (text) => socket.readyState === Socket.OPEN && socket.send(text),
            close() {
                Object.assign(socket, {onmessage: null, onclose: null});
                // Android goes on connecting a socket that is closed before it opens.
                socket.onopen = () => socket.close();
                socket.close();
            },
        };
    },
});
