<resources>
    <color name="accent">#7DB9F5</color>
    <color name="background">#0D131B</color>
</resources>
