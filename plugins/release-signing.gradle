// Read at build time, so that no password is ever written into android/.
def keystorePath = System.getenv('BOOTPIN_KEYSTORE')
def keystorePassword = System.getenv('BOOTPIN_KEYSTORE_PASSWORD')
def aliasName = System.getenv('BOOTPIN_KEY_ALIAS')

def releaseKey = android.signingConfigs.maybeCreate('release')
android.buildTypes.getByName('release').signingConfig = releaseKey

if (keystorePath && keystorePassword && aliasName) {
  // A relative path starts at the repository's root.
  releaseKey.storeFile = rootDir.parentFile.toPath().resolve(keystorePath).toFile()
  releaseKey.storePassword = keystorePassword
  releaseKey.keyAlias = aliasName
  releaseKey.keyPassword = System.getenv('BOOTPIN_KEY_PASSWORD') ?: keystorePassword
} else {
  gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:packageReleaseBundle')) {
      throw new GradleException(
        'A release needs BOOTPIN_KEYSTORE, BOOTPIN_KEYSTORE_PASSWORD and BOOTPIN_KEY_ALIAS. ' +
          'See docs/android.md.'
      )
    }
  }
}
