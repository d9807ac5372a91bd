export * from './DateTimeField';
export * from './DurationFields';
export * from './fields';
export * from './FormScreen';
export * from './StepperField';
export * from './useEditorForm';
