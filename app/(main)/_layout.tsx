export { MainLayout as default } from '../../components/shell/MainLayout';
