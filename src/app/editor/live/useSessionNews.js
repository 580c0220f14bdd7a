import {useEffect} from 'react';
import {newsOf} from 'core/live/wording';
import {useToast} from 'app/components';
import {useEditor} from '../hooks';

/** Says briefly who came or went, unless the list of participants is in sight. */
export function useSessionNews(session) {
    const {store} = useEditor();
    const toast = useToast();

    useEffect(() => {
        let before = session.getState();
        return session.onEvent((event) => {
            const news = newsOf(event, before);
            before = session.getState();
            if (news && store.getState().panel?.key !== 'live') {
                toast.show(news.message, {tone: 'info', detail: news.detail});
            }
        });
    }, [session, store, toast]);
}
