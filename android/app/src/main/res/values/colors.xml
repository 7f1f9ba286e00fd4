<resources>
    <color name="navy">#0B1F36</color>
    <color name="lime">#8EB021</color>
    <color name="olive">#587010</color>
</resources>
