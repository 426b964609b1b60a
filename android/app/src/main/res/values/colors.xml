<resources>
    <color name="accent">#085CA7</color>
    <color name="background">#F1F2F7</color>
    <color name="bootsplash_background">#085CA7</color>
</resources>
