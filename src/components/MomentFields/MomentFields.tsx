import type { ReactElement } from 'react';
import MomentForm, { type MomentFieldsProps } from './MomentForm';
import MomentPicker from './MomentPicker';

export default function MomentFields(props: MomentFieldsProps): ReactElement {
    return <MomentForm {...props} renderField={(field) => <MomentPicker {...field} />} />;
}
