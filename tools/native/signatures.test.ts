import {
  getJavaSpecSignatures,
  getKotlinOverrideSignatures,
  getObjectiveCSignatures,
  getProtocolSignatures,
} from './signatures';

test.each([
  [
    'public abstract void seek(double offset, boolean isExact, Promise promise);',
    'override fun seek(\n  offset: Double,\n  isExact: Boolean,\n  promise: Promise,\n) {}',
    'seek(Double, Boolean, Promise): Unit',
  ],
  ['public abstract String getUrl();', 'override fun getUrl(): String = ""', 'getUrl(): String'],
])('"%s" and its Kotlin override have the same signature', (java, kotlin, expected) => {
  expect(getJavaSpecSignatures(java)).toEqual([expected]);
  expect(getKotlinOverrideSignatures(kotlin)).toEqual([expected]);
});

test('an Objective-C signature ignores line breaks and the method body', () => {
  const source = '- (void)speak:(NSString *)text\n     rate:(double)rate\n{\n  [self stop];\n}';
  expect(getObjectiveCSignatures(source)).toEqual([
    '- (void)speak:(NSString *)text rate:(double)rate',
  ]);
});

test("a protocol's signatures exclude those of the base class that follows it", () => {
  const header = [
    '@protocol NativeSpeakerSpec <RCTTurboModule>\n- (void)stop;\n@end',
    '@interface NativeSpeakerSpecBase : NSObject\n- (void)emitOnDone;\n@end',
  ].join('\n');
  expect([...getProtocolSignatures(header)]).toEqual([['NativeSpeaker', ['- (void)stop']]]);
});
