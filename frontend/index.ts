// A push or a widget can start the app with no screen, so the services come up before the router does.
import './services/root';
import 'expo-router/entry';
