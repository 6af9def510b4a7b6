// What `#push-channel` resolves to when the app is bundled without PUSH_CHANNEL.
export default null;
