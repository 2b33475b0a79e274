// Stands in for Modal. iOS refuses a presentation while another is up or leaving, and React Native
// never tries it again (RCTModalHostViewComponentView.mm). Only iOS reports a dismissal.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

const FRAME_MS = 16;

export const presenter = { isBusy: false };

export default function Modal({ visible, onShow, onDismiss, children }) {
    const [isRefused, setRefused] = useState(false);
    const reportShown = useEffectEvent((wasShown) => (wasShown ? onShow?.() : setRefused(true)));
    const reportDismissed = useEffectEvent(() => onDismiss?.());

    useEffect(() => {
        if (!visible) return;
        const isShown = !presenter.isBusy;
        const showing = setTimeout(() => reportShown(isShown));
        if (!isShown || Platform.OS !== 'ios') return () => clearTimeout(showing);
        presenter.isBusy = true;
        return () =>
            void setTimeout(() => {
                presenter.isBusy = false;
                reportDismissed();
            }, FRAME_MS);
    }, [visible]);

    return visible && !isRefused ? <View>{children}</View> : null;
}
