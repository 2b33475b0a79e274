import { useState } from 'react';

interface OneModal<Name> {
    /** The modal that is up, from its opening until it has gone. */
    modalUp: Name | null;
    /** The same, until it starts to close. */
    openModal: Name | null;
    /** Does nothing while a modal is up. */
    showModal: (name: Name) => void;
    closeModal: () => void;
    reportGone: () => void;
}

/** A screen's modals, one at a time. iOS refuses a second, and React Native never tries it again. */
export function useOneModal<Name>(): OneModal<Name> {
    const [modal, setModal] = useState<{ name: Name; isOpen: boolean } | null>(null);
    return {
        modalUp: modal ? modal.name : null,
        openModal: modal?.isOpen ? modal.name : null,
        showModal: (name) => setModal((current) => current ?? { name, isOpen: true }),
        closeModal: () => setModal((current) => current && { ...current, isOpen: false }),
        reportGone: () => setModal(null),
    };
}
