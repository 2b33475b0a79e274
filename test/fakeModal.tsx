// Stands in for Modal. iOS refuses a presentation while another is up or leaving, and React Native
// never tries it again (RCTModalHostViewComponentView.mm). It keeps the content until it has left.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

const FRAME_MS = 16;

export const presenter = { isBusy: false };

export default function Modal({ visible, onShow, children }) {
    const [state, setState] = useState('idle');
    const report = useEffectEvent((isRefused) => {
        setState(isRefused ? 'refused' : 'presented');
        if (!isRefused) onShow?.();
    });

    useEffect(() => {
        if (!visible) return;
        // Native code acts after the commit, so it never sees StrictMode's trial clean-up.
        let isPresented = false;
        const showing = setTimeout(() => {
            report(presenter.isBusy);
            isPresented = Platform.OS === 'ios' && !presenter.isBusy;
            presenter.isBusy ||= isPresented;
        });
        return () => {
            clearTimeout(showing);
            if (!isPresented) return;
            setTimeout(() => {
                presenter.isBusy = false;
                setState('idle');
            }, FRAME_MS);
        };
    }, [visible]);

    const isLeaving = Platform.OS === 'ios' && state === 'presented';
    return (visible && state !== 'refused') || isLeaving ? <View>{children}</View> : null;
}
