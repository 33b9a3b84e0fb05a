<resources>
    <color name="accent">#7ED0A9</color>
    <color name="background">#151412</color>
</resources>
