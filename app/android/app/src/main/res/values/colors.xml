<resources>
    <color name="brand">#14573F</color>
    <color name="accent">#14573F</color>
    <color name="background">#FAF8F4</color>
</resources>
