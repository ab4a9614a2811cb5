@import 'tailwindcss' source('.');
@import 'uniwind';
@import './shared/ui/theme/tokens.css';
