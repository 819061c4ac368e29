// Signs releases with a key from the environment. Expo's template would use its public debug key.
def names = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS', 'ANDROID_KEY_PASSWORD']
def missing = names.findAll { !System.getenv(it) }

def releaseKey = android.signingConfigs.create('release')
android.buildTypes.release.signingConfig = releaseKey

if (missing.isEmpty()) {
    releaseKey.storeFile = file(System.getenv('ANDROID_KEYSTORE'))
    releaseKey.storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
    releaseKey.keyAlias = System.getenv('ANDROID_KEY_ALIAS')
    releaseKey.keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
} else {
    // This is a release's first task. A debug build needs no key.
    tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
        doFirst { throw new GradleException("A release needs its signing key. Set ${missing.join(', ')}.") }
    }
}
