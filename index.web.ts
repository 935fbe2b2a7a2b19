import './dev/previewEntry';
