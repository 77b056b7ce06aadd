@import './styles/theme.css';
@import './styles/controls.css';
@import './styles/layout.css';
@import './styles/panels.css';
@import './styles/calls.css';
@import './styles/phone.css';
@import './styles/files.css';
